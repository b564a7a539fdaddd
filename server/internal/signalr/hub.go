package signalr

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"aplomb/server/internal/problem"
)

const (
	subscriptionBufferSize = 256
	listenRetryDelay       = time.Second
)

var errNotListening = problem.New(http.StatusServiceUnavailable, "not_ready", "the hub is not connected to PostgreSQL")

// Any origin may connect, because a connection is authorised by its token and never by a cookie.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// Hub forwards the notifications of every replica to the phones connected to this one. Whenever a connection
// could miss a notification, the hub closes it; the phone then reconnects and reads the change feed.
type Hub struct {
	databaseURL string

	mutex       sync.Mutex
	isListening bool
	// subscriptions maps each connection's channel to its officer.
	subscriptions map[chan notification]uuid.UUID
}

// NewHub returns a hub that refuses connections until Run is listening.
func NewHub(databaseURL string) *Hub {
	return &Hub{databaseURL: databaseURL, subscriptions: map[chan notification]uuid.UUID{}}
}

// Run listens for notifications, reconnecting to PostgreSQL as needed, until ctx is cancelled.
func (h *Hub) Run(ctx context.Context) {
	listener := &pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.Connect(ctx, h.databaseURL) },
		ReconnectDelay: listenRetryDelay,
		LogError: func(ctx context.Context, err error) {
			h.stopListening()
			if ctx.Err() == nil {
				slog.WarnContext(ctx, "the hub lost its PostgreSQL connection", "error", err)
			}
		},
	}
	listener.Handle(notificationChannel, h)
	listener.Listen(ctx) //nolint:errcheck // Listen returns only ctx's error.
}

// ServeConnection upgrades an authenticated request and blocks until the connection closes.
// It returns an error only if it has written no response.
func (h *Hub) ServeConnection(writer http.ResponseWriter, request *http.Request, officerID uuid.UUID, isSessionValid SessionCheck) error {
	notifications, err := h.addSubscription(officerID)
	if err != nil {
		return err
	}
	defer h.removeSubscription(notifications)

	ctx := request.Context()
	socket, err := upgrader.Upgrade(writer, request, nil)
	if err == nil {
		defer socket.Close()
		err = connection{socket: socket, isSessionValid: isSessionValid}.serveNotifications(ctx, notifications)
	}
	slog.DebugContext(ctx, "hub connection closed", "cause", err)
	return nil
}

// HandleBacklog implements pgxlisten.BacklogHandler, which is called after each successful LISTEN.
func (h *Hub) HandleBacklog(context.Context, string, *pgx.Conn) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = true
	return nil
}

// HandleNotification implements pgxlisten.Handler.
func (h *Hub) HandleNotification(ctx context.Context, received *pgconn.Notification, _ *pgx.Conn) error {
	var payload notification
	if err := json.Unmarshal([]byte(received.Payload), &payload); err != nil {
		slog.ErrorContext(ctx, "decode hub notification", "error", err)
		return nil
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for notifications, officerID := range h.subscriptions {
		if officerID != payload.OfficerID {
			continue
		}
		select {
		case notifications <- payload:
		default:
			close(notifications)
			delete(h.subscriptions, notifications)
		}
	}
	return nil
}

func (h *Hub) addSubscription(officerID uuid.UUID) (chan notification, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isListening {
		return nil, errNotListening
	}
	notifications := make(chan notification, subscriptionBufferSize)
	h.subscriptions[notifications] = officerID
	return notifications, nil
}

func (h *Hub) removeSubscription(notifications chan notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscriptions, notifications)
}

func (h *Hub) stopListening() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListening = false
	for notifications := range h.subscriptions {
		close(notifications)
	}
	clear(h.subscriptions)
}
