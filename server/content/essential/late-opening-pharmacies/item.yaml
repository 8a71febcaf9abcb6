category: health
images: [pharmacy.svg]
sourceName: aponet.de
sourceUrl: https://www.aponet.de/apotheke/notdienstsuche
publishedAt: 2027-01-10
