title: Welcome to the Best of Gündoğan
url: https://bodrumpeninsulatravelguide.co.uk/welcome-to-gundogan
retrieved: 2027-01-11
