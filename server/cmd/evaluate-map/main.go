// Command evaluate-map measures geocoding and routing on an extract against files of known answers.
// It needs no database. docs/maps.md describes the files.
package main

import (
	"context"
	"fmt"
	"io"
	"log"
	"os"
	"sync"

	"aplomb/server/internal/geocode"
	"aplomb/server/internal/mapimport"
	"aplomb/server/internal/routing"
)

func main() {
	log.SetFlags(0)
	if len(os.Args) < 3 {
		log.Fatal("usage: evaluate-map EXTRACT CASES.csv...")
	}
	if err := evaluate(os.Stdout, os.Args[1], os.Args[2:]); err != nil {
		log.Fatal(err)
	}
}

func evaluate(output io.Writer, extractPath string, casePaths []string) error {
	extract, err := mapimport.ReadFile(context.Background(), extractPath, io.Discard)
	if err != nil {
		return err
	}
	buildGraph := sync.OnceValues(func() (*routing.Graph, error) { return routing.BuildGraph(extract) })

	for _, path := range casePaths {
		cases, err := readCases(path)
		if err != nil {
			return err
		}
		fmt.Fprintf(output, "%s: %d cases\n", path, len(cases))
		if _, isGeocoding := cases[0].cells["query"]; isGeocoding {
			err = evaluateGeocoding(output, geocode.NewIndex(geocode.CollectStreets(extract)), cases)
		} else {
			var graph *routing.Graph
			if graph, err = buildGraph(); err == nil {
				err = evaluateRouting(output, routing.NewRouter(graph), cases)
			}
		}
		if err != nil {
			return fmt.Errorf("%s: %w", path, err)
		}
	}
	return nil
}
