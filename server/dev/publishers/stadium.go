package publishers

import (
	"fmt"
	"image"
	"image/color"
	"math"
	"math/rand/v2"

	"swoop/internal/catalog"
)

// Dimensions of the stadium image, in pixels.
const (
	imageWidth  = 960
	imageHeight = 540
	roofY       = 110
	touchlineY  = 340
)

const spectatorCount = 2600

var (
	skyColor        = color.RGBA{R: 6, G: 10, B: 24, A: 255}
	floodlightColor = color.RGBA{R: 235, G: 243, B: 255, A: 255}
	darkGrassColor  = color.RGBA{R: 22, G: 104, B: 48, A: 255}
	lightGrassColor = color.RGBA{R: 36, G: 134, B: 62, A: 255}
)

// drawStadium returns a floodlit pitch in front of an out-of-focus crowd in the colours of club.
func drawStadium(club catalog.Topic) (image.Image, error) {
	palette := make([]color.RGBA, len(club.Colors))
	for index, hexColor := range club.Colors {
		if _, err := fmt.Sscanf(hexColor, "#%02x%02x%02x", &palette[index].R, &palette[index].G, &palette[index].B); err != nil {
			return nil, fmt.Errorf("parse colour %q of club %s: %w", hexColor, club.ID, err)
		}
	}
	random := rand.New(rand.NewPCG(uint64(club.PopularityRank), 0))
	canvas := image.NewRGBA(image.Rect(0, 0, imageWidth, imageHeight))

	paintRegion(canvas, canvas.Rect, skyColor, func(_, _ float64) float64 { return 1 })
	paintRegion(canvas, canvas.Rect, palette[0], func(_, y float64) float64 { return 0.45 * y / touchlineY })
	drawCrowd(canvas, append(palette, palette[0]), random)
	drawPitch(canvas, imageWidth*(0.3+0.4*random.Float64()))
	for x := 40 + 120*random.Float64(); x < imageWidth; x += 250 {
		drawFloodlight(canvas, x, roofY-50+computeRoofCurve(x))
	}
	paintRegion(canvas, canvas.Rect, skyColor, func(x, y float64) float64 {
		return 1.6 * (math.Hypot(x/imageWidth-0.5, y/imageHeight-0.45) - 0.35)
	})
	return canvas, nil
}

// computeRoofCurve returns the vertical offset of the roof, which rises towards both sides.
func computeRoofCurve(x float64) float64 {
	offset := x/imageWidth - 0.5
	return 30 - 200*offset*offset
}

func drawCrowd(canvas *image.RGBA, palette []color.RGBA, random *rand.Rand) {
	for range spectatorCount {
		x, nearness := imageWidth*random.Float64(), random.Float64()
		topY := roofY + computeRoofCurve(x)
		radius, opacity := 3+6*nearness+3*random.Float64(), 0.06+0.5*math.Pow(random.Float64(), 3)
		paintDisc(canvas, x, topY+nearness*(touchlineY-topY), radius, palette[random.IntN(len(palette))], func(distance float64) float64 {
			return opacity * min(1, 3*(1-distance))
		})
	}
}

func drawPitch(canvas *image.RGBA, halfwayX float64) {
	const vanishingY = 200
	region := image.Rect(0, touchlineY, imageWidth, imageHeight)
	// projectToPitch returns a pixel's distances from the halfway line and from the camera.
	projectToPitch := func(x, y float64) (offset, depth float64) {
		return (x - halfwayX) / (y - vanishingY), 900 / (y - vanishingY)
	}
	paintRegion(canvas, region, darkGrassColor, func(_, y float64) float64 { return (y - touchlineY) / 4 })
	paintRegion(canvas, region, lightGrassColor, func(x, y float64) float64 {
		offset, _ := projectToPitch(x, y)
		return min(0.5+12*math.Sin(offset*2*math.Pi), (y-touchlineY)/4)
	})
	paintRegion(canvas, region, floodlightColor, func(x, y float64) float64 {
		offset, depth := projectToPitch(x, y)
		lineDistance := min(2*math.Abs(offset), math.Abs(math.Hypot(offset, depth-4)-1)/1.5, math.Abs(depth-6.1)/3)
		if depth > 6.2 {
			return 0
		}
		return min(0.75, 1.3-50*lineDistance)
	})
}

func drawFloodlight(canvas *image.RGBA, x, y float64) {
	const columnCount, rowCount, lampSpacing = 5, 2, 13
	paintDisc(canvas, x, y, 300, floodlightColor, func(distance float64) float64 {
		return 0.25*(1-distance)*(1-distance) + 0.6*math.Pow(1-distance, 10)
	})
	for index := range columnCount * rowCount {
		lampX := x + lampSpacing*float64(index%columnCount-columnCount/2)
		lampY := y + lampSpacing*(float64(index/columnCount)-0.5)
		paintDisc(canvas, lampX, lampY, 8, floodlightColor, func(distance float64) float64 { return 2 * (1 - distance) })
	}
}

// paintDisc passes computeOpacity a pixel's distance from the centre as a fraction of radius.
func paintDisc(canvas *image.RGBA, centerX, centerY, radius float64, paint color.RGBA, computeOpacity func(distance float64) float64) {
	region := image.Rect(int(centerX-radius), int(centerY-radius), int(centerX+radius)+1, int(centerY+radius)+1)
	paintRegion(canvas, region, paint, func(x, y float64) float64 {
		return computeOpacity(min(1, math.Hypot(x-centerX, y-centerY)/radius))
	})
}

// paintRegion blends paint over region. It clamps the result of computeOpacity to [0, 1].
func paintRegion(canvas *image.RGBA, region image.Rectangle, paint color.RGBA, computeOpacity func(x, y float64) float64) {
	region = region.Intersect(canvas.Rect)
	for y := region.Min.Y; y < region.Max.Y; y++ {
		for x := region.Min.X; x < region.Max.X; x++ {
			opacity := min(max(computeOpacity(float64(x), float64(y)), 0), 1)
			blend := func(below, above uint8) uint8 {
				return uint8(float64(below)*(1-opacity) + float64(above)*opacity + 0.5)
			}
			pixel := canvas.RGBAAt(x, y)
			canvas.SetRGBA(x, y, color.RGBA{R: blend(pixel.R, paint.R), G: blend(pixel.G, paint.G), B: blend(pixel.B, paint.B), A: 255})
		}
	}
}
