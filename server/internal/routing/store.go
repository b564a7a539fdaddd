package routing

import (
	"bytes"
	"encoding/gob"
	"fmt"

	"gorm.io/gorm"

	"aplomb/server/internal/mapdata"
)

// graphFormat is the version of Graph's stored form. A graph in another format counts as not imported.
const graphFormat = 1

// roadGraph is the one row of road_graphs.
type roadGraph struct {
	Format int
	Data   []byte
}

// ReplaceGraph stores graph in place of the previous one.
func ReplaceGraph(tx *gorm.DB, graph *Graph) error {
	var data bytes.Buffer
	if err := gob.NewEncoder(&data).Encode(graph); err != nil {
		return fmt.Errorf("encode the road graph: %w", err)
	}
	if err := tx.Where("true").Delete(&roadGraph{}).Error; err != nil {
		return err
	}
	return tx.Create(&roadGraph{Format: graphFormat, Data: data.Bytes()}).Error
}

func loadRouter(tx *gorm.DB) (*Router, error) {
	var rows []roadGraph
	if err := tx.Find(&rows, "format = ?", graphFormat).Error; err != nil {
		return nil, err
	}
	if len(rows) == 0 {
		return nil, mapdata.ErrNotImported
	}
	var graph Graph
	if err := gob.NewDecoder(bytes.NewReader(rows[0].Data)).Decode(&graph); err != nil {
		return nil, fmt.Errorf("decode the road graph: %w", err)
	}
	return NewRouter(&graph), nil
}
