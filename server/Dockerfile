# Build from the repository root: docker build -t aplomb server
FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /aplomb ./cmd/aplomb

# This image has the CA certificates, a writable /tmp and no shell.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /aplomb /usr/local/bin/aplomb
ENV LISTEN_ADDRESS=:8080
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/aplomb"]
CMD ["serve"]
