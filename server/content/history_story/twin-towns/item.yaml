category: history
era: beginnings
year: 1237
endYear: 1244
linkedPlaceIds: [nikolaikirche, nikolaiviertel]
images: [nikolai-church.svg]
sourceName: Brockhaus
sourceUrl: https://brockhaus.de/ecs/enzy/article/berlin-20/geschichte
sources:
  - name: Stadtmuseum Berlin
    url: http://www.stadtmuseum.de/nikolaikirche
publishedAt: 2027-01-10
