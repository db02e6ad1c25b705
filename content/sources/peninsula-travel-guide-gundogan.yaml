title: Welcome to the Best of Gündoğan (bodrumpeninsulatravelguide.co.uk)
url: https://bodrumpeninsulatravelguide.co.uk/welcome-to-gundogan
retrieved: 2027-01-11
