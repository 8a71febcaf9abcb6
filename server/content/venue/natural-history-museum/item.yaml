category: culture
subcategory: museum
district: mitte
lat: 52.53049
lng: 13.37912
address: Invalidenstraße 43, 10115 Berlin
openingHours: Tu-Fr 09:30-18:00; Sa-Su 10:00-18:00
tags: [indoor, family]
images: [archaeopteryx.svg]
sourceName: Museum für Naturkunde
sourceUrl: https://www.museumfuernaturkunde.berlin/
publishedAt: 2027-01-10
