title: Visit to a Turkish Bath
url: https://bodrumpeninsulatravelguide.co.uk/bodrum-turkish-bath
retrieved: 2027-01-11
