title: Göktepe, Bodrum (Turkish Wikipedia, IPFS copy)
url: https://ipfs.io/ipns/tr.wikipedia-on-ipfs.org/wiki/G%C3%B6ktepe%2C_Bodrum
retrieved: 2027-01-11
