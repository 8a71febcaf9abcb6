category: culture
subcategory: museum
district: mitte
lat: 52.50698
lng: 13.36758
address: Potsdamer Straße 50, 10785 Berlin
openingHours: Tu-We,Fr-Su 10:00-18:00; Th 10:00-20:00
tags: [indoor]
images: [gallery.svg]
sourceName: Staatliche Museen zu Berlin
sourceUrl: https://www.smb.museum/museen-einrichtungen/neue-nationalgalerie/
publishedAt: 2027-01-10
