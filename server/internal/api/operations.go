package api

import (
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"aplomb/server/internal/openapi"
)

const defaultMaxBodyBytes = 1 << 20

var loadSpec = sync.OnceValues(openapi.GetSpec)

// operation is what the middleware needs to know about one operation of openapi.yaml.
type operation struct {
	route      *routers.Route
	parameters openapi3.Parameters
	isPublic   bool
	// jsonBody is nil unless the operation takes JSON. Handlers stream and validate other bodies themselves.
	jsonBody *openapi3.RequestBody
	// maxBodyBytes is the operation's x-max-body-bytes extension, or defaultMaxBodyBytes.
	maxBodyBytes int64
}

// operationIndex is keyed by method and Gin path, such as "GET /properties/:id".
type operationIndex map[string]*operation

func (index operationIndex) getOperation(c *gin.Context) *operation {
	return index[c.Request.Method+" "+c.FullPath()]
}

func loadOperations() (operationIndex, error) {
	spec, err := loadSpec()
	if err != nil {
		return nil, err
	}
	index := operationIndex{}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			index[method+" "+ginPathReplacer.Replace(path)] = newOperation(route)
		}
	}
	return index, nil
}

func newOperation(route *routers.Route) *operation {
	definition := route.Operation
	result := &operation{
		route:        route,
		parameters:   append(append(openapi3.Parameters{}, route.PathItem.Parameters...), definition.Parameters...),
		isPublic:     definition.Security != nil && len(*definition.Security) == 0,
		maxBodyBytes: defaultMaxBodyBytes,
	}
	if body := definition.RequestBody; body != nil && body.Value.Content[gin.MIMEJSON] != nil {
		result.jsonBody = body.Value
	}
	if maxBodyBytes, ok := definition.Extensions["x-max-body-bytes"].(float64); ok {
		result.maxBodyBytes = int64(maxBodyBytes)
	}
	return result
}
