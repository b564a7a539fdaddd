// Package objectstore keeps write-once files in an S3 bucket.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	awsconfig "github.com/aws/aws-sdk-go-v2/config"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"aplomb/server/internal/config"
)

const (
	maxIdleConnections = 64
	// responseTimeout frees a background worker from an S3 server that has stopped answering.
	responseTimeout = 30 * time.Second
)

var (
	// ErrExists means that the key already holds an object, which is left unchanged.
	ErrExists = errors.New("object already exists")
	// ErrNotFound means that the key holds no object.
	ErrNotFound = errors.New("object does not exist")
)

// Store is one bucket. It has no operation that replaces or deletes an object.
type Store struct {
	client *s3.Client
	bucket string
}

// New returns a client for the configured bucket. It makes no request.
func New(ctx context.Context, s3Config config.S3) (*Store, error) {
	if err := s3Config.Validate(); err != nil {
		return nil, err
	}
	httpClient := awshttp.NewBuildableClient().WithTransportOptions(func(transport *http.Transport) {
		transport.MaxIdleConnsPerHost = maxIdleConnections
		transport.ResponseHeaderTimeout = responseTimeout
	})
	loadOptions := []func(*awsconfig.LoadOptions) error{awsconfig.WithRegion(s3Config.Region), awsconfig.WithHTTPClient(httpClient)}
	if !s3Config.UseAWSCredentialChain {
		provider := credentials.NewStaticCredentialsProvider(s3Config.AccessKeyID, s3Config.SecretAccessKey, "")
		loadOptions = append(loadOptions, awsconfig.WithCredentialsProvider(provider))
	}
	awsConfig, err := awsconfig.LoadDefaultConfig(ctx, loadOptions...)
	if err != nil {
		return nil, fmt.Errorf("load S3 configuration: %w", err)
	}
	client := s3.NewFromConfig(awsConfig, func(options *s3.Options) {
		// Not every S3-compatible server implements the optional checksums.
		options.RequestChecksumCalculation = aws.RequestChecksumCalculationWhenRequired
		options.ResponseChecksumValidation = aws.ResponseChecksumValidationWhenRequired
		if s3Config.Endpoint != "" {
			options.BaseEndpoint = &s3Config.Endpoint
			options.UsePathStyle = true
		}
	})
	return &Store{client: client, bucket: s3Config.Bucket}, nil
}

// Put stores data under key, or returns ErrExists.
func (s *Store) Put(ctx context.Context, key, contentType string, data []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:      &s.bucket,
		Key:         &key,
		ContentType: &contentType,
		Body:        bytes.NewReader(data),
		IfNoneMatch: new("*"),
	})
	if response, ok := errors.AsType[*awshttp.ResponseError](err); ok && response.HTTPStatusCode() == http.StatusPreconditionFailed {
		err = ErrExists
	} else if err != nil && s.hasObject(ctx, key) {
		// A server that refuses a large body without reading it resets the connection, and its 412 is lost.
		err = ErrExists
	}
	if err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

func (s *Store) hasObject(ctx context.Context, key string) bool {
	_, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: &s.bucket, Key: &key})
	return err == nil
}

// Open returns the object's content and its size in bytes, or ErrNotFound. The caller closes the reader.
func (s *Store) Open(ctx context.Context, key string) (io.ReadCloser, int64, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, ok := errors.AsType[*types.NoSuchKey](err); ok {
		err = ErrNotFound
	}
	if err != nil {
		return nil, 0, fmt.Errorf("get object %s: %w", key, err)
	}
	return output.Body, aws.ToInt64(output.ContentLength), nil
}

// Get returns the whole object, or ErrNotFound.
func (s *Store) Get(ctx context.Context, key string) ([]byte, error) {
	reader, _, err := s.Open(ctx, key)
	if err != nil {
		return nil, err
	}
	defer reader.Close()
	return io.ReadAll(reader)
}
