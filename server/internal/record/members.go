package record

import (
	"encoding/json"
	"fmt"
)

// GetValue returns the value of an optional member, or its zero value when it is absent.
func GetValue[Value any](pointer *Value) Value {
	if pointer == nil {
		return *new(Value)
	}
	return *pointer
}

// Convert copies the members that source and Target share in JSON. The generated types of one
// record repeat its members instead of embedding them.
func Convert[Target any](source any) (Target, error) {
	var target Target
	encoded, err := json.Marshal(source)
	if err == nil {
		err = json.Unmarshal(encoded, &target)
	}
	if err != nil {
		return target, fmt.Errorf("convert %T to %T: %w", source, target, err)
	}
	return target, nil
}
