category: culture
subcategory: museum
district: mitte
lat: 52.52401
lng: 13.37445
address: Alexanderufer 2, 10117 Berlin
openingHours: Mo,We,Fr-Su 10:00-18:00; Th 10:00-20:00
tags: [free, indoor, family]
images: [futurium.svg]
sourceName: Futurium
sourceUrl: https://www.futurium.de/
publishedAt: 2027-01-10
