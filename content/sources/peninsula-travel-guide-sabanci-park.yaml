title: Admiral Turgut Reis and Sabanci Park, Turgutreis (Bodrum Peninsula Travel Guide)
url: https://bodrumpeninsulatravelguide.co.uk/sabanci-park-turgutreis
retrieved: 2027-01-11
