#!/usr/bin/env bash
# Renders the PNG files in this directory from logo.svg. Requires rsvg-convert.
set -euo pipefail
cd "$(dirname "$0")"

# Renders the white glyph without its tile, centered on a transparent canvas. Sizes are in pixels.
render_glyph() {
  local canvas_size=$1 logo_size=$2 output_path=$3
  local offset=$(((canvas_size - logo_size) / 2))
  sed '/<rect/d' logo.svg | rsvg-convert --page-width "$canvas_size" --page-height "$canvas_size" \
    --width "$logo_size" --left="$offset" --top="$offset" --output "$output_path"
}

# iOS applies its own mask, so the tile's color fills the corners.
rsvg-convert --width 1024 --background-color '#F05A1A' --output icon.png logo.svg
rsvg-convert --width 1024 --output splash.png logo.svg
# Android shows the central 72 of an adaptive icon's 108 dp.
render_glyph 1024 682 adaptive-icon.png
render_glyph 96 126 notification-icon.png
