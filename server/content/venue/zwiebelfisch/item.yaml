category: nightlife
subcategory: pub
district: charlottenburg-wilmersdorf
lat: 52.50659
lng: 13.32161
address: Savignyplatz 7, 10623 Berlin
openingHours: Su-We 12:00-02:00, Th,Sa 12:00-03:00, Fr 12:00-06:00
tags: [indoor]
images: [onion-fish.svg]
sourceName: Zwiebelfisch
sourceUrl: http://www.zwiebelfisch-berlin.de/
publishedAt: 2027-01-10
