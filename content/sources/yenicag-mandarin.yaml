title: The 18th mandarin festival in Bodrum (Yeniçağ, in Turkish)
url: https://www.yenicaggazetesi.com/bodrumda-mandalin-soleni-18-festival-renk-cumbusu-988022h.htm
retrieved: 2027-01-11
publishedYear: 2025
