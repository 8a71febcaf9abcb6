category: waste
images: [recycling.svg]
sourceName: Berliner Stadtreinigung (BSR)
sourceUrl: https://www.bsr.de/
publishedAt: 2027-01-10
