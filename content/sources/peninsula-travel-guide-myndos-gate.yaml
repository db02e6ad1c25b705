title: Sightseeing at Myndos Gate (bodrumpeninsulatravelguide.co.uk)
url: https://bodrumpeninsulatravelguide.co.uk/myndos-gate-bodrum
retrieved: 2027-01-11
