package audit

import (
	"database/sql/driver"
	"encoding/json"
)

type jsonArgument struct{ value any }

// JSON wraps value as an SQL argument for a jsonb parameter.
func JSON(value any) driver.Valuer {
	return jsonArgument{value}
}

func (argument jsonArgument) Value() (driver.Value, error) {
	encoded, err := json.Marshal(argument.value)
	return string(encoded), err
}
