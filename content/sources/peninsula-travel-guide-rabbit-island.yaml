title: Gümüşlük Statue marking the path to Rabbit Island (Bodrum Peninsula Travel Guide)
url: https://bodrumpeninsulatravelguide.co.uk/gumusluk-statue-marking-the-causeway-to-rabbit-island
retrieved: 2027-01-11
