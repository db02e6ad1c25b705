title: Gündoğan, Bodrum, Turkey (Turkey Travel Planner)
url: https://turkeytravelplanner.com/go/Aegean/Bodrum/gundogan/index.html
retrieved: 2027-01-11
publishedYear: 2023
