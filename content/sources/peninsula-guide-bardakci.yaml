title: Bardakci Cove, Gumbet, Bodrum
url: http://bodrumpeninsulaguide.com/bardakci/
retrieved: 2027-01-11
