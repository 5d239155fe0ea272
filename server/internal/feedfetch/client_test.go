package feedfetch

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestCheckPublicAddressRejectsNonPublicAddresses(t *testing.T) {
	for _, host := range []string{
		"127.0.0.1", "0.0.0.0", "0.1.2.3", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1", "100.64.0.1",
		"198.18.0.1", "224.0.0.1", "255.255.255.255", "[::]", "[::1]", "[fe80::1%eth0]", "[fd00::1]", "[ff02::1]",
		"[::ffff:10.0.0.1]", "[64:ff9b::a00:1]", "[2002:a00:1::]",
	} {
		assert.ErrorContains(t, checkPublicAddress(host+":443"), "is not public", host)
	}
}

func TestCheckPublicAddressAcceptsGlobalUnicastAddresses(t *testing.T) {
	for _, host := range []string{"203.0.113.7", "[::ffff:203.0.113.7]", "[2001:db8::7]"} {
		assert.NoError(t, checkPublicAddress(host+":443"), host)
	}
}

func TestPublicClientRefusesLoopbackServer(t *testing.T) {
	server := newTestServer(t, func(http.ResponseWriter, *http.Request) { t.Error("the server received a request") })

	_, err := NewFetcher(NewPublicClient(), time.Now).Fetch(t.Context(), server.URL, Validators{})

	assert.ErrorContains(t, err, "is not public")
}
