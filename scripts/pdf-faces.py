"""Remakes server/providers/pdf/faces from Noto's fonts. Needs Debian's python3-fonttools and python3-brotli.

Usage: python3 scripts/pdf-faces.py FOLDER, where FOLDER holds the npm packages @expo-google-fonts/noto-sans-NAME,
each unpacked as NAME, for the names below. Installed whole, they would take 200 MB.
"""

import io
import sys
from pathlib import Path

import brotli
from fontTools import subset
from fontTools.ttLib import TTFont

SOURCE = Path(sys.argv[1])
TARGET = Path(__file__).parent.parent / "server/providers/pdf/faces"


def source(name: str, weight: str) -> Path:
    return next((SOURCE / name / weight).glob("*.ttf"))


def save(name: str, font: bytes) -> None:
    (TARGET / f"{name}.ttf.br").write_bytes(brotli.compress(font, quality=10, lgwin=24))


for name in ["tamil", "bengali", "thai"]:
    for weight in ["400Regular", "600SemiBold"]:
        save(f"{name}-{weight}", source(name, weight).read_bytes())

# These three share most of their characters, so each keeps only those that the ones before it lack.
seen: set[int] = set()
for name in ["sc", "jp", "kr"]:
    font = TTFont(source(name, "400Regular"))
    own = set(font.getBestCmap()) - seen
    seen |= own
    subsetter = subset.Subsetter(subset.Options(layout_features=[], hinting=False, name_IDs=["*"]))
    subsetter.populate(unicodes=own | {0x20})
    subsetter.subset(font)
    written = io.BytesIO()
    font.save(written)
    save(f"{name}-400Regular", written.getvalue())
