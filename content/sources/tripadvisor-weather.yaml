title: 'Bodrum City: Weather and When to Go (Tripadvisor)'
url: https://www.tripadvisor.com/Travel-g298658-s208/Bodrum-City:Turkey:Weather.And.When.To.Go.html
retrieved: 2027-01-11
