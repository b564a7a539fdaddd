// Command fakeservices runs the fake identity provider and mail server on free loopback ports, for tests of the
// production binary. It prints the variables that select them as one line of JSON. GET /mail on the issuer's
// host lists the received mail.
package main

import (
	"encoding/json"
	"log"
	"maps"
	"net"
	"net/http"
	"os"

	"aplomb/server/dev/fake"
)

func main() {
	log.Fatal(runServices())
}

func runServices() error {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return err
	}
	identityProvider, err := fake.NewIdentityProvider(listener.Addr().String(), nil)
	if err != nil {
		return err
	}
	mailServer, err := fake.StartMailServer()
	if err != nil {
		return err
	}
	environment := identityProvider.GetEnvironment()
	maps.Copy(environment, mailServer.GetEnvironment())
	if err := json.NewEncoder(os.Stdout).Encode(environment); err != nil {
		return err
	}

	mux := http.NewServeMux()
	mux.Handle(fake.IdentityPathPrefix, identityProvider)
	mux.HandleFunc("GET /mail", func(writer http.ResponseWriter, _ *http.Request) {
		if err := json.NewEncoder(writer).Encode(mailServer.ListMessages()); err != nil {
			log.Print("write mail list: ", err)
		}
	})
	return http.Serve(listener, mux)
}
