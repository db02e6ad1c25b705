title: Karakaya Village Photos (Bodrum Peninsula Travel Guide)
url: http://www.bodrumpeninsulatravelguide.co.uk/karakaya-village-photos/
retrieved: 2027-01-11
