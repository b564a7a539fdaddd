export const outboxRoutes = [];
