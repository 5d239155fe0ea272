package main

import (
	"crypto/sha256"
	"errors"
	"flag"
	"fmt"
	"net"
	"os"
	"path/filepath"

	"swoop/dev/localdatabase"
)

const defaultPort = 8080

type flags struct {
	port                  int
	replayPath            string
	usesTemporaryDatabase bool
	pollsRealPublishers   bool
	servesLAN             bool
}

func parseFlags(arguments []string) (flags, error) {
	var parsed flags
	flagSet := flag.NewFlagSet("dev", flag.ExitOnError)
	flagSet.IntVar(&parsed.port, "port", defaultPort, "port of the API and the stand-in publishers")
	flagSet.StringVar(&parsed.replayPath, "replay", "", "JSON-lines `file` of articles to serve instead of the invented stories")
	flagSet.BoolVar(&parsed.usesTemporaryDatabase, "temporary-database", false, "use a new database, drop it on exit, and run jobs only on request")
	flagSet.BoolVar(&parsed.pollsRealPublishers, "live", false, "poll the catalogue's real publishers")
	flagSet.BoolVar(&parsed.servesLAN, "lan", false, "serve phones on the local network")
	if err := flagSet.Parse(arguments); err != nil {
		return flags{}, err
	}
	if flagSet.NArg() > 0 {
		return flags{}, fmt.Errorf("unexpected argument %q: pass flags after --, as in `npm run dev -- --replay FILE`", flagSet.Arg(0))
	}
	if parsed.replayPath != "" && parsed.pollsRealPublishers {
		return flags{}, errors.New("--replay and --live are mutually exclusive")
	}
	// `go -C server run` changes the working directory. npm keeps its own in INIT_CWD.
	if parsed.replayPath != "" && !filepath.IsAbs(parsed.replayPath) {
		parsed.replayPath = filepath.Join(os.Getenv("INIT_CWD"), parsed.replayPath)
	}
	return parsed, nil
}

func (f flags) getListenAddress() string {
	if f.servesLAN {
		return fmt.Sprintf(":%d", f.port)
	}
	return fmt.Sprintf("127.0.0.1:%d", f.port)
}

// findBaseURL returns the server's address as a phone or browser reaches it.
func (f flags) findBaseURL() (string, error) {
	if !f.servesLAN {
		return "http://" + f.getListenAddress(), nil
	}
	addresses, err := net.InterfaceAddrs()
	if err != nil {
		return "", err
	}
	for _, address := range addresses {
		if network, ok := address.(*net.IPNet); ok && network.IP.IsPrivate() && network.IP.To4() != nil {
			return fmt.Sprintf("http://%s:%d", network.IP, f.port), nil
		}
	}
	return "", errors.New("--lan: this computer has no private IPv4 address")
}

// buildDatabaseName gives each set of articles its own database. Article URLs start with baseURL,
// so the same stories under another address would be stored twice.
func (f flags) buildDatabaseName(baseName, baseURL string) string {
	switch {
	case f.usesTemporaryDatabase:
		return localdatabase.GenerateName("swoop_temporary")
	case f.pollsRealPublishers:
		return baseName + "_live"
	case f.replayPath != "" || f.servesLAN || f.port != defaultPort:
		digest := sha256.Sum256([]byte(baseURL + f.replayPath))
		return fmt.Sprintf("%s_%x", baseName, digest[:4])
	default:
		return baseName
	}
}
