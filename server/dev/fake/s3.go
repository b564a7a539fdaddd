package fake

import (
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
)

// BucketName is the bucket that StartS3 serves.
const BucketName = "aplomb"

// S3 is an S3 server on a free loopback port.
type S3 struct {
	*httptest.Server
	Backend gofakes3.Backend
}

// StartS3 serves backend, and creates the bucket BucketName in it if needed.
func StartS3(backend gofakes3.Backend) (*S3, error) {
	if err := backend.CreateBucket(BucketName); err != nil && !gofakes3.IsAlreadyExists(err) {
		return nil, err
	}
	return &S3{Server: httptest.NewServer(gofakes3.New(backend).Server()), Backend: backend}, nil
}

// GetEnvironment returns the configuration variables that select this server.
func (s *S3) GetEnvironment() map[string]string {
	return map[string]string{
		"S3_BUCKET":            BucketName,
		"S3_ENDPOINT":          s.URL,
		"S3_ACCESS_KEY_ID":     "fake",
		"S3_SECRET_ACCESS_KEY": "fake",
	}
}
