title: Bodrum's Ancient Windmills (bodrumpeninsulatravelguide.co.uk)
url: https://bodrumpeninsulatravelguide.co.uk/sue-bodrum-windmills
retrieved: 2027-01-11
