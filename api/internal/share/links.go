package share

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"
	"html/template"

	"dayplate/api/internal/openapi"
	"dayplate/api/internal/problem"
)

var (
	//go:embed page.gohtml
	pageSource   string
	pageTemplate = template.Must(template.New("page").Parse(pageSource))
)

// GetSharePage serves the page for browsers that did not open the link in the app. It reads no share, so it reveals
// neither the item nor whether the code exists.
func (h *Handler) GetSharePage(
	_ context.Context, request openapi.GetSharePageRequestObject,
) (openapi.GetSharePageResponseObject, error) {
	code, isValid := normalizeCode(request.Code)
	var page bytes.Buffer
	if err := pageTemplate.Execute(&page, map[string]any{"Code": code, "IsValid": isValid}); err != nil {
		return nil, fmt.Errorf("render share page: %w", err)
	}
	return openapi.GetSharePage200TextHTMLResponse{Body: &page, ContentLength: int64(page.Len())}, nil
}

// GetAppleAppSiteAssociation fails with not_found unless APPLE_APP_ID is set.
func (h *Handler) GetAppleAppSiteAssociation(
	context.Context, openapi.GetAppleAppSiteAssociationRequestObject,
) (openapi.GetAppleAppSiteAssociationResponseObject, error) {
	if h.appLinks.AppleAppID == "" {
		return nil, problem.New(openapi.ProblemCodeNotFound, "APPLE_APP_ID is not set")
	}
	return openapi.GetAppleAppSiteAssociation200JSONResponse{
		"applinks": map[string]any{
			"details": []map[string]any{{
				"appIDs":     []string{h.appLinks.AppleAppID},
				"components": []map[string]string{{"/": "/share/*"}},
			}},
		},
	}, nil
}

// GetAndroidAssetLinks fails with not_found unless ANDROID_PACKAGE_NAME is set.
func (h *Handler) GetAndroidAssetLinks(
	context.Context, openapi.GetAndroidAssetLinksRequestObject,
) (openapi.GetAndroidAssetLinksResponseObject, error) {
	if h.appLinks.AndroidPackageName == "" {
		return nil, problem.New(openapi.ProblemCodeNotFound, "ANDROID_PACKAGE_NAME is not set")
	}
	return openapi.GetAndroidAssetLinks200JSONResponse{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": map[string]any{
			"namespace":                "android_app",
			"package_name":             h.appLinks.AndroidPackageName,
			"sha256_cert_fingerprints": h.appLinks.AndroidCertFingerprints,
		},
	}}, nil
}
