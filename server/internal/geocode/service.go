package geocode

import (
	"context"
	"errors"
	"runtime"
	"sync"

	"gorm.io/gorm"

	"aplomb/server/internal/mapdata"
	"aplomb/server/internal/openapi"
)

// Service geocodes on the map that the database holds. Every role can use it.
type Service struct {
	db      *gorm.DB
	indexes *mapdata.Cache[*Index]
}

// NewService returns a service that loads the map on first use.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db, indexes: mapdata.NewCache(db, loadIndex)}
}

func loadIndex(tx *gorm.DB) (*Index, error) {
	streets, err := LoadStreets(tx)
	if err != nil {
		return nil, err
	}
	return NewIndex(streets), nil
}

// Suggest returns up to limit places for text, best first. Without a map, it searches only the register.
func (s *Service) Suggest(ctx context.Context, text string, limit int) ([]openapi.AddressSuggestion, error) {
	index, err := s.indexes.Get(ctx)
	if errors.Is(err, mapdata.ErrNotImported) {
		index = NewIndex(nil)
	} else if err != nil {
		return nil, err
	}
	registerAddresses, err := findRegisterAddresses(s.db.WithContext(ctx), readQuery(text, index.localityWords))
	if err != nil {
		return nil, err
	}
	return index.Suggest(text, registerAddresses, limit), nil
}

// Locate returns one entry per address: its position on the map, or nil unless the match is exact and
// unambiguous (see Index.Locate). Without a map, every entry is nil.
func (s *Service) Locate(ctx context.Context, addresses []string) ([]*openapi.Position, error) {
	positions := make([]*openapi.Position, len(addresses))
	index, err := s.indexes.Get(ctx)
	if errors.Is(err, mapdata.ErrNotImported) {
		return positions, nil
	} else if err != nil {
		return nil, err
	}

	var workers sync.WaitGroup
	workerCount := runtime.GOMAXPROCS(0)
	for worker := range workerCount {
		workers.Go(func() {
			for addressIndex := worker; addressIndex < len(addresses); addressIndex += workerCount {
				if point, isExact := index.Locate(addresses[addressIndex]); isExact {
					positions[addressIndex] = &openapi.Position{Lat: point.Lat(), Lon: point.Lon()}
				}
			}
		})
	}
	workers.Wait()
	return positions, nil
}
