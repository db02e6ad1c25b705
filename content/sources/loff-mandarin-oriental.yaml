title: Mandarin Oriental arrives in Bodrum (Loff.it, in Spanish)
url: https://loff.it/viajar/hoteles/mandarin-oriental-desembarca-en-bodrum-153795/amp
retrieved: 2027-01-11
