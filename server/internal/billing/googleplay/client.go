// Package googleplay reads and acknowledges subscriptions through the Google Play Developer API.
package googleplay

import (
	"context"
	"encoding/json"
	"encoding/pem"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"

	"swoop/internal/billing"
)

const (
	// BaseURL is the address of Google's API.
	BaseURL        = "https://androidpublisher.googleapis.com"
	scope          = "https://www.googleapis.com/auth/androidpublisher"
	requestTimeout = 8 * time.Second
)

// Options configures a Client.
type Options struct {
	BaseURL string
	// ServiceAccountKey is the JSON key file of a service account with Play Console access.
	ServiceAccountKey    []byte
	PackageName          string
	AcceptsTestPurchases bool
	Now                  func() time.Time
}

// Client implements billing.GooglePlay.
type Client struct {
	options    Options
	httpClient *http.Client
}

// NewClient returns a Client that authenticates as the service account.
func NewClient(options Options) (*Client, error) {
	var key struct {
		ClientEmail string `json:"client_email"`
		PrivateKey  string `json:"private_key"`
		TokenURI    string `json:"token_uri"`
	}
	if json.Unmarshal(options.ServiceAccountKey, &key) != nil || key.ClientEmail == "" || key.PrivateKey == "" || key.TokenURI == "" {
		return nil, errors.New("service account key is not JSON with client_email, private_key and token_uri")
	}
	// oauth2 parses the private key only at the first purchase.
	if block, _ := pem.Decode([]byte(key.PrivateKey)); block == nil {
		return nil, errors.New("private_key of the service account key is not in PEM format")
	}
	credentials := jwt.Config{Email: key.ClientEmail, PrivateKey: []byte(key.PrivateKey), TokenURL: key.TokenURI, Scopes: []string{scope}}
	// oauth2 takes the client for both the token exchange and the API calls from the context.
	ctx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	return &Client{options: options, httpClient: credentials.Client(ctx)}, nil
}

// FetchPurchase returns the current state of the subscription with purchaseToken.
func (c *Client) FetchPurchase(ctx context.Context, purchaseToken string) (billing.Purchase, error) {
	requestedAt := c.options.Now()
	body, err := c.sendRequest(ctx, http.MethodGet, "subscriptionsv2/tokens/"+url.PathEscape(purchaseToken), "")
	if err != nil {
		return billing.Purchase{}, err
	}
	var response subscription
	if err := json.Unmarshal(body, &response); err != nil {
		return billing.Purchase{}, fmt.Errorf("%w: decode subscription: %w", billing.ErrStoreUnavailable, err)
	}
	if response.TestPurchase != nil && !c.options.AcceptsTestPurchases {
		return billing.Purchase{}, fmt.Errorf("%w: test purchase", billing.ErrReceiptInvalid)
	}
	return response.buildPurchase(purchaseToken, requestedAt)
}

// AcknowledgePurchase confirms delivery. Google refunds a purchase that is not acknowledged in 3 days.
func (c *Client) AcknowledgePurchase(ctx context.Context, purchase billing.Purchase) error {
	path := "subscriptions/" + purchase.ProductID + "/tokens/" + url.PathEscape(purchase.ID) + ":acknowledge"
	if _, err := c.sendRequest(ctx, http.MethodPost, path, "{}"); err != nil {
		// The receipt is valid whatever the status, so the app must retry.
		return fmt.Errorf("%w: acknowledge purchase: %w", billing.ErrStoreUnavailable, err)
	}
	return nil
}

func (c *Client) sendRequest(ctx context.Context, method, path, body string) ([]byte, error) {
	address := c.options.BaseURL + "/androidpublisher/v3/applications/" + c.options.PackageName + "/purchases/" + path
	request, err := http.NewRequestWithContext(ctx, method, address, strings.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := c.httpClient.Do(request)
	if err != nil {
		// The outer *url.Error quotes the address, which holds the purchase token.
		return nil, fmt.Errorf("%w: %w", billing.ErrStoreUnavailable, errors.Unwrap(err))
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		return nil, fmt.Errorf("%w: Google Play answered %d", classifyStatus(response.StatusCode), response.StatusCode)
	}
	return io.ReadAll(response.Body)
}

func classifyStatus(status int) error {
	switch status {
	case http.StatusBadRequest:
		return billing.ErrReceiptInvalid
	case http.StatusNotFound:
		// Google does not know a token for a short time after the purchase.
		return billing.ErrPurchasePending
	case http.StatusGone:
		return billing.ErrSubscriptionInactive
	default:
		return billing.ErrStoreUnavailable
	}
}
