export const printerRoutes = [];
