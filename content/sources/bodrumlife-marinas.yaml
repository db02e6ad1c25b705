title: Bodrum’s marinas (Bodrum Life, in Turkish)
url: https://www.bodrumlife.com.tr/bodrumun-marinalarina-nazar-degmesin/
retrieved: 2027-01-11
publishedYear: 2008
