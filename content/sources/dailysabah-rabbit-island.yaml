title: Sea retreats expose 4th-century walls in Bodrum’s Gümüşlük (Daily Sabah)
url: https://www.dailysabah.com/life/history/sea-retreats-expose-4th-century-walls-in-bodrums-gumusluk
retrieved: 2027-01-11
publishedYear: 2025
