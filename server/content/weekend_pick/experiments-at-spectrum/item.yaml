category: museum
district: friedrichshain-kreuzberg
lat: 52.49812
lng: 13.3794
address: Möckernstraße 26, 10963 Berlin
openingHours: Tu-Fr 09:00-17:30; Sa-Su 10:00-18:00
tags: [indoor, family]
images: [magnet-experiment.svg]
linkedPlaceIds: [technikmuseum, park-am-gleisdreieck]
sourceName: Deutsches Technikmuseum
sourceUrl: https://technikmuseum.berlin
publishedAt: 2027-01-10
