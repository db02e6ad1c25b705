title: Shipyard (Lonely Planet)
url: http://www.lonelyplanet.com/turkey/aegean-coast/bodrum/sights/historic/shipyard
retrieved: 2027-01-11
