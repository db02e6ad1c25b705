title: 'Nomad life in Turkey: İçmeler public beach'
url: https://nomad-life-in-turkey.hateblo.jp/entry/2025/07/11/233000
retrieved: 2027-01-11
publishedYear: 2025
