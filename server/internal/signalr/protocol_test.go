package signalr

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFrameCanHoldSeveralMessages(t *testing.T) {
	actual, err := decodeMessages([]byte("{\"type\":6}\x1e{\"type\":7}\x1e"))

	require.NoError(t, err)
	assert.Equal(t, []message{{Type: pingMessageType}, {Type: closeMessageType}}, actual)
}

func FuzzDecodeMessagesReturnsAMessageOrAnError(f *testing.F) {
	for _, frame := range []string{"", "\x1e", "{}", "{}\x1e", "null\x1e", "{\"type\":\"6\"}\x1e"} {
		f.Add([]byte(frame))
	}
	f.Fuzz(func(t *testing.T, frame []byte) {
		messages, err := decodeMessages(frame)

		assert.Equal(t, err == nil, len(messages) > 0)
	})
}
