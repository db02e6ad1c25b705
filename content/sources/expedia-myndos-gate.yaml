title: Myndos Gate (Expedia, in Spanish)
url: https://expedia.mx/Puerta-De-Myndos-Bodrum-City-Center.d6158178.Guia-Turistica
retrieved: 2027-01-11
