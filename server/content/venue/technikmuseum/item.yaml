category: culture
subcategory: museum
district: friedrichshain-kreuzberg
lat: 52.49721
lng: 13.3765
address: Trebbiner Straße 9, 10963 Berlin
openingHours: Tu-Fr 09:00-17:30; Sa-Su,PH 10:00-18:00
tags: [indoor, family]
images: [technology-museum.svg]
sourceName: Deutsches Technikmuseum
sourceUrl: https://technikmuseum.berlin
publishedAt: 2027-01-10
