title: Sightseeing at Myndos Gate
url: https://bodrumpeninsulatravelguide.co.uk/myndos-gate-bodrum
retrieved: 2027-01-11
