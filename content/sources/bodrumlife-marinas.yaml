title: Bodrum'un marinalarına nazar değmesin!
url: https://www.bodrumlife.com.tr/bodrumun-marinalarina-nazar-degmesin/
retrieved: 2027-01-11
publishedYear: 2008
