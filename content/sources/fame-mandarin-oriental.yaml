title: I spent a long weekend in Paradise Bay (Fame Magazine)
url: https://officialfamemagazine.com/2019/10/06/i-spent-a-long-weekend-in-paradise-bay-and-it-was-the-perfect-location-to-unwind/
retrieved: 2027-01-11
publishedYear: 2019
