package signalr

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
)

const recordSeparator = 0x1e

const (
	invocationMessageType = 1
	pingMessageType       = 6
	closeMessageType      = 7
)

// message holds the members of the handshake and of the hub messages that this server uses.
// The zero value is a successful handshake response.
type message struct {
	Protocol       string `json:"protocol,omitempty"`
	Version        int    `json:"version,omitempty"`
	Type           int    `json:"type,omitempty"`
	Target         string `json:"target,omitempty"`
	Arguments      []any  `json:"arguments,omitempty"`
	Error          string `json:"error,omitempty"`
	AllowReconnect bool   `json:"allowReconnect,omitempty"`
}

func encodeMessage(value message) ([]byte, error) {
	data, err := json.Marshal(value)
	return append(data, recordSeparator), err
}

// decodeMessages parses a WebSocket frame, which holds one or more terminated messages.
func decodeMessages(frame []byte) ([]message, error) {
	records, isTerminated := bytes.CutSuffix(frame, []byte{recordSeparator})
	if !isTerminated {
		return nil, errors.New("frame does not end with the record separator 0x1E")
	}
	var messages []message
	for record := range bytes.SplitSeq(records, []byte{recordSeparator}) {
		var decoded message
		if err := json.Unmarshal(record, &decoded); err != nil {
			return nil, fmt.Errorf("decode message: %w", err)
		}
		messages = append(messages, decoded)
	}
	return messages, nil
}

func validateHandshake(request message) error {
	if request.Protocol != "json" || request.Version != 1 {
		return fmt.Errorf("expected protocol json version 1, got protocol %q version %d", request.Protocol, request.Version)
	}
	return nil
}
