title: Halbinsel Bodrum (Globetrotter-Seiten)
url: http://globetrotter-seiten.de/tuerkei/tuerktexte/bodrumland.html
retrieved: 2027-01-11
