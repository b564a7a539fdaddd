package signalr

import (
	"context"
	"time"

	"github.com/gorilla/websocket"
)

const (
	pingInterval     = 15 * time.Second
	handshakeTimeout = 15 * time.Second
	// readTimeout allows for three missed client pings.
	readTimeout   = 60 * time.Second
	writeTimeout  = 10 * time.Second
	maxFrameBytes = 4096
)

// SessionCheck reports whether the session that opened a connection is still valid.
type SessionCheck func(ctx context.Context) (bool, error)

type connection struct {
	socket         *websocket.Conn
	isSessionValid SessionCheck
}

// serveNotifications runs the connection until the client leaves, the session ends or notifications is closed.
func (c connection) serveNotifications(ctx context.Context, notifications <-chan notification) error {
	c.socket.SetReadLimit(maxFrameBytes)
	if err := c.acceptHandshake(); err != nil {
		return err
	}
	readResult := make(chan error, 1)
	go func() { readResult <- c.readUntilClosed() }()
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()

	for {
		outgoing := message{Type: pingMessageType}
		select {
		case err := <-readResult:
			return err
		case <-ticker.C:
		case received, isOpen := <-notifications:
			if !isOpen {
				return c.writeMessage(message{Type: closeMessageType, AllowReconnect: true})
			}
			if received.Document != nil {
				outgoing = message{Type: invocationMessageType, Target: "documentChanged", Arguments: []any{received.Document}}
			}
		}

		isValid, err := c.isSessionValid(ctx)
		if err != nil {
			return err
		}
		if !isValid {
			return c.writeMessage(message{Type: closeMessageType, Error: "the session has ended"})
		}
		if err := c.writeMessage(outgoing); err != nil {
			return err
		}
	}
}

func (c connection) acceptHandshake() error {
	messages, err := c.readMessages(handshakeTimeout)
	if err != nil {
		return err
	}
	if handshakeError := validateHandshake(messages[0]); handshakeError != nil {
		if err := c.writeMessage(message{Error: handshakeError.Error()}); err != nil {
			return err
		}
		return handshakeError
	}
	return c.writeMessage(message{})
}

// readUntilClosed discards every message but a close, because the hub has no methods.
func (c connection) readUntilClosed() error {
	for {
		messages, err := c.readMessages(readTimeout)
		if err != nil {
			return err
		}
		for _, received := range messages {
			if received.Type == closeMessageType {
				return nil
			}
		}
	}
}

func (c connection) readMessages(timeout time.Duration) ([]message, error) {
	if err := c.socket.SetReadDeadline(time.Now().Add(timeout)); err != nil {
		return nil, err
	}
	_, frame, err := c.socket.ReadMessage()
	if err != nil {
		return nil, err
	}
	return decodeMessages(frame)
}

func (c connection) writeMessage(outgoing message) error {
	frame, err := encodeMessage(outgoing)
	if err != nil {
		return err
	}
	if err := c.socket.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return c.socket.WriteMessage(websocket.TextMessage, frame)
}
