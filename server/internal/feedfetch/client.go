package feedfetch

import (
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"slices"
	"syscall"
	"time"
)

const maxResponseHeaderBytes = 64 << 10

var (
	globalIPv6Prefix = netip.MustParsePrefix("2000::/3")
	// reservedPrefixes are the special-purpose ranges that netip counts as global unicast.
	reservedPrefixes = []netip.Prefix{
		netip.MustParsePrefix("0.0.0.0/8"),     // this network
		netip.MustParsePrefix("100.64.0.0/10"), // carrier-grade NAT
		netip.MustParsePrefix("192.0.0.0/24"),  // protocol assignments
		netip.MustParsePrefix("198.18.0.0/15"), // benchmarking
		netip.MustParsePrefix("240.0.0.0/4"),   // reserved
		netip.MustParsePrefix("2001::/32"),     // Teredo, which embeds an IPv4 address
		netip.MustParsePrefix("2002::/16"),     // 6to4, which embeds an IPv4 address
	}
)

// NewPublicClient returns the production HTTP client, which connects only to public addresses. The
// check runs at dial time, after DNS resolution, so it also covers redirects and DNS rebinding.
// The client uses no proxy, since the check would then apply to the proxy's address.
func NewPublicClient() *http.Client {
	dialer := &net.Dialer{
		Control: func(_, address string, _ syscall.RawConn) error { return checkPublicAddress(address) },
	}
	return &http.Client{Transport: &http.Transport{
		DialContext:            dialer.DialContext,
		ForceAttemptHTTP2:      true,
		TLSHandshakeTimeout:    requestTimeout,
		IdleConnTimeout:        30 * time.Second,
		MaxResponseHeaderBytes: maxResponseHeaderBytes,
	}}
}

// checkPublicAddress returns an error unless address, an "ip:port" pair, is on the public internet.
func checkPublicAddress(address string) error {
	addressPort, err := netip.ParseAddrPort(address)
	if err != nil {
		return fmt.Errorf("parse address %q: %w", address, err)
	}
	ip := addressPort.Addr().Unmap()
	isReserved := slices.ContainsFunc(reservedPrefixes, func(prefix netip.Prefix) bool { return prefix.Contains(ip) })
	if !ip.IsGlobalUnicast() || ip.IsPrivate() || isReserved || (ip.Is6() && !globalIPv6Prefix.Contains(ip)) {
		return fmt.Errorf("address %s is not public", ip)
	}
	return nil
}
