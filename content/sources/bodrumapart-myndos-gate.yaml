title: Ancient Rock Tombs and Myndos Gate (Bodrum Apart)
url: http://eng.bodrumapart.com/ancient-rock-tombs-and-myndos-gate/
retrieved: 2027-01-11
