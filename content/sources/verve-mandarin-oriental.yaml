title: 'Turkish Pick: Mandarin Oriental Bodrum (Verve)'
url: http://www.vervemagazine.in/travel-and-spaces/mandarin-oriental-bodrum
retrieved: 2027-01-11
publishedYear: 2015
