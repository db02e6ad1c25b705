title: Sandıma, an abandoned village near Yalıkavak (Bodrum Peninsula Travel Guide)
url: https://bodrumpeninsulatravelguide.co.uk/sandima-an-abandoned-village-near-yalikavak
retrieved: 2027-01-11
publishedYear: 2011
