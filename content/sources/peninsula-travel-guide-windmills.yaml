title: Bodrum's Ancient Windmills
url: https://bodrumpeninsulatravelguide.co.uk/sue-bodrum-windmills
retrieved: 2027-01-11
